// A stand-in for nodemailer, for in-process tests that count e-mails and do not read them.
export const sendMail = jest.fn(async () => ({}));

export function createTransport() {
  return { sendMail, verify: async () => true };
}
