import type { i18n as I18n } from 'i18next';
import { type AnyObjectSchema, object, string } from 'yup';

import type { ReportReason } from '@/types/generated';
import { ReportRequestSchema } from '@/types/generated/schemas.gen';

import { createTextRule } from './text';

export const MAX_REPORT_DETAILS_LENGTH = ReportRequestSchema.properties.details.oneOf[0].maxLength;

export interface ReportFormValues {
  reason: ReportReason | null;
  details: string;
  shouldBlock: boolean;
}

export function createReportSchema(i18n: I18n): AnyObjectSchema {
  return object({
    reason: string().required(i18n.t('safety:report.reasonRequired')),
    details: createTextRule(i18n, { maxLength: MAX_REPORT_DETAILS_LENGTH }),
  });
}
