import type { Exhibit } from '../../core/content/types';
import type { IconName } from '../Icon';

export const EXHIBIT_BADGES: Record<Exhibit['type'], { label: string; icon: IconName }> = {
  auditPlan: { label: 'Audit plan', icon: 'calendar-text-outline' },
  procedure: { label: 'Procedure', icon: 'file-document-outline' },
  log: { label: 'Log', icon: 'table' },
  auditorNotes: { label: "Auditor's notes", icon: 'note-edit-outline' },
  correctiveActionForm: { label: 'Corrective action form', icon: 'clipboard-alert-outline' },
  record: { label: 'Record', icon: 'file-check-outline' },
};
