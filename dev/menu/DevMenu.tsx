import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { showErrorToast } from '@/components/errors';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { notificationSchema } from '@/domain/notifications';
import type { Services } from '@/services';

import { PORTS } from '../endpoints';
import type { FakePush } from '../fakes/createFakePush';
import { PermissionSwitch, previewPhotoPicker } from '../preview/previewPhotoPicker';
import { TEST_LOGINS } from '../testLogins';

export interface DevMenuProps {
  services: Services & { push: FakePush };
  /** The machine that runs the emulators. */
  host: string;
  onClose: () => void;
}

const LOGIN_ICONS = {
  child: { icon: 'happy', tint: 'blue' },
  parent: { icon: 'people', tint: 'green' },
  staff: { icon: 'shield-checkmark', tint: 'violet' },
} as const;

export function DevMenu({ services, host, onClose }: DevMenuProps): ReactNode {
  async function signIn(loginName: string, isParent: boolean): Promise<void> {
    onClose();
    const token = await (await fetch(`http://${host}:${PORTS.testLogins}/${loginName}`)).text();
    await services.parentAuthenticator.signOut();
    await (isParent ? services.parentAuthenticator : services.memberAuthenticator).signIn(token);
  }

  function firePush(): void {
    onClose();
    const actor = { username: TEST_LOGINS.friend.username, avatarId: 'panda', isCreator: false };
    const fields = { id: 'fake', userId: '', type: 'like', refId: 'deleted-post', read: false };
    // After the sheet has closed, since a toast shown inside it would close with it.
    setTimeout(
      () => services.push.emit(notificationSchema.parse({ ...fields, actor, createdAt: Date.now() })),
      100,
    );
  }

  return (
    <Sheet isVisible title="Dev menu" onClose={onClose}>
      {Object.entries(TEST_LOGINS).map(([name, login]) => (
        <SettingsRow
          key={name}
          {...LOGIN_ICONS[login.kind]}
          title={'username' in login ? login.username : login.email}
          subtitle={login.description}
          onPress={() => void signIn(name, login.kind === 'parent').catch(showErrorToast)}
        />
      ))}
      <SettingsRow
        icon="mail"
        tint="peach"
        title="E-mail page"
        subtitle="Everything that the server has sent"
        onPress={() => void Linking.openURL(`http://${host}:${PORTS.mailPage}`)}
      />
      <SettingsRow
        icon="notifications"
        tint="yellow"
        title="Fake push event"
        subtitle="Shows a member a banner"
        onPress={firePush}
      />
      {services.photoPicker === previewPhotoPicker && (
        <>
          <PermissionSwitch source="camera" />
          <PermissionSwitch source="library" />
        </>
      )}
    </Sheet>
  );
}
