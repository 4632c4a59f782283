export interface TextDocument {
  title: string;
  notice?: string;
  sections: { heading: string; text: string }[];
}
