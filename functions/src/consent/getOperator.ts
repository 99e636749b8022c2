import type { CommandResponse } from '@/domain/commands';

import { getConfig } from '../core/config';

export function getOperator(): Promise<CommandResponse<'getOperator'>> {
  const { OPERATOR_NAME, OPERATOR_CONTACT } = getConfig();
  return Promise.resolve({ name: OPERATOR_NAME, contact: OPERATOR_CONTACT });
}
