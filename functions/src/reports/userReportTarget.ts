import { users } from '../accounts/collections';

import type { ReportTarget } from './reportTargets';

export const userReportTarget: ReportTarget = {
  async findContent(transaction, userId) {
    return (await users.find(userId, transaction)) && { authorId: userId, text: '' };
  },
  // A profile holds nothing that its user wrote. A ban is a command of its own, which e-mails the parent.
  removeContent: () => Promise.resolve(),
};
