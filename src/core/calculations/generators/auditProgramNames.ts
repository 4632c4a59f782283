export const AUDIT_PROGRAM_NAMES = [
  "A hospital network's internal audit program",
  "An automaker's supplier audit program",
  "A utility's contractor audit program",
  "A bank's branch audit program",
  "A food company's plant audit program",
];
