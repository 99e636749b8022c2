import { parents } from '../accounts/collections';
import { type DeliveryState, type Email, sendEmail } from '../email/sendEmail';

export async function sendParentEmail(parentId: string, email: Email): Promise<DeliveryState> {
  return sendEmail((await parents.get(parentId)).email, email);
}
