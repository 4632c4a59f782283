import type { ReactNode } from 'react';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';

interface StepperAction {
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

interface StepperProps {
  valueText: string;
  decrement: StepperAction;
  increment: StepperAction;
}

export function Stepper({ valueText, decrement, increment }: StepperProps): ReactNode {
  return (
    <Row justify="space-between">
      <IconButton isFilled icon="minus" {...decrement} />
      <AppText variant="title" align="center">
        {valueText}
      </AppText>
      <IconButton isFilled icon="plus" {...increment} />
    </Row>
  );
}
