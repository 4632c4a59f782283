import { drawInteger, type RandomSource } from '../../random';
import { drawElement } from '../draws';

const SCENARIOS = [
  { organization: 'a bank', units: 'loan files' },
  { organization: 'a hospital', units: 'admission forms' },
  { organization: 'an appliance plant', units: 'control panels' },
  { organization: 'a freight carrier', units: 'invoices' },
  { organization: 'an automotive supplier', units: 'wiring harnesses' },
];

interface DefectStudy {
  unitCount: number;
  opportunitiesPerUnit: number;
  defectCount: number;
  defectiveUnitCount: number;
  description: string;
}

export function drawDefectStudy(random: RandomSource): DefectStudy {
  const { organization, units } = drawElement(random, SCENARIOS);
  const unitCount = drawInteger(random, 3, 10) * 50;
  const opportunitiesPerUnit = drawElement(random, [4, 5, 6, 8, 12]);
  const defectiveUnitCount = drawInteger(random, 18, 45);
  const defectCount = defectiveUnitCount + drawInteger(random, 6, 30);
  const description =
    `At ${organization}, a check of ${unitCount} ${units} finds ${defectCount} defects, spread over ` +
    `${defectiveUnitCount} of the ${units}. Each unit has ${opportunitiesPerUnit} opportunities for a defect.`;
  return { unitCount, opportunitiesPerUnit, defectCount, defectiveUnitCount, description };
}
