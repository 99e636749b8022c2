// Usage: npm run create:moderator -- <e-mail address> <display name>
// Acts on the project of the Application Default Credentials.
import { emailSchema } from '@/domain/accounts/email';
import { setAccountRole } from '@/functions/src/accounts/setAccountRole';

async function createModerator([typedEmail, displayName]: string[]): Promise<void> {
  const email = emailSchema.safeParse(typedEmail).data;
  if (!email || !displayName) {
    console.error('Usage: npm run create:moderator -- <e-mail address> <display name>');
    process.exit(1);
  }
  const userId = await setAccountRole(
    { email, displayName, role: 'moderator', avatarId: 'octopus' },
    null,
    Date.now(),
  );
  console.log(`${displayName} (${userId}) is a moderator, and signs in under "For grown-ups".`);
}

void createModerator(process.argv.slice(2));
