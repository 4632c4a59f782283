import outline from '../content/outline.json';

/** Returns the accessible name of the list row of an unlocked `record`: its prompt, domain and topic. */
export function getItemRowLabel(record) {
  const prompt = record.front ?? record.stem ?? record.statement ?? record.term ?? record.name;
  const domain = outline.domains.find(({ id }) => id === record.domainId);
  const topic = outline.topics.find(({ code }) => code === record.topic);
  return `${prompt}, ${domain.shortName} · ${topic.title}`;
}
