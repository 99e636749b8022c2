// Usage: npm run create:moderator -- <e-mail address> <display name>
// Acts on the project of the Application Default Credentials.
import { emailSchema } from '@/domain/accounts/email';
import { displayNameSchema } from '@/domain/moderation/userCommands';
import { setAccountRole } from '@/functions/src/accounts/setAccountRole';

async function createModerator([typedEmail, ...nameParts]: string[]): Promise<void> {
  const email = emailSchema.safeParse(typedEmail).data;
  const displayName = displayNameSchema.safeParse(nameParts.join(' ')).data;
  if (!email || !displayName) {
    throw new Error('Usage: npm run create:moderator -- <e-mail address> <display name>');
  }
  const userId = await setAccountRole(
    { email, displayName, role: 'moderator', avatarId: 'octopus' },
    null,
    Date.now(),
  );
  console.log(`${displayName} (${userId}) is a moderator, and signs in under "For grown-ups".`);
}

createModerator(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
