import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { type ReactNode, useState } from 'react';

import { ErrorNote } from '@/components/errors';
import { BlockForm } from '@/components/people/BlockForm';
import { ReportForm } from '@/components/reports/ReportForm';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAccount } from '@/context/AccountContext';
import type { ChatRow } from '@/domain/messages/chatRows';
import { formatMessageContent, type Message } from '@/domain/messages/schema';
import { useAppDispatch } from '@/store';
import { discardMessage } from '@/store/chatThunks';
import { useDeleteMessageMutation } from '@/store/groupsApi';

interface MessageMenuProps {
  row: ChatRow;
  onClose: () => void;
}

function MessageQuote({ message }: { message: Message }): ReactNode {
  return (
    <Card>
      <AppText numberOfLines={3}>{formatMessageContent(message) || 'No one else saw this message.'}</AppText>
      <AppText variant="caption" color="textSecondary">
        {format(message.sentAt, 'MMM d, h:mm a')}
      </AppText>
    </Card>
  );
}

function OwnMessageSheet({ row: { message, status }, onClose }: MessageMenuProps): ReactNode {
  const dispatch = useAppDispatch();
  const [deleteMessage, { isLoading, error }] = useDeleteMessageMutation();

  const submitDelete = async (): Promise<void> => {
    if (status === 'failed') dispatch(discardMessage(message));
    else if ((await deleteMessage({ messageId: message.id })).error) return;
    onClose();
  };

  return (
    <Sheet isVisible title="Your message" onClose={onClose}>
      <MessageQuote message={message} />
      <ErrorNote error={error} />
      <Button
        label="Delete message"
        icon="trash"
        tone="caution"
        isLoading={isLoading}
        onPress={() => void submitDelete()}
      />
    </Sheet>
  );
}

function OtherMessageSheet({ row: { message }, onClose }: MessageMenuProps): ReactNode {
  const navigation = useNavigation();
  const [step, setStep] = useState<'menu' | 'report' | 'block'>('menu');
  const userId = message.authorId;
  const username = message.author?.username ?? 'this member';
  const titles = { menu: username, report: 'Report this message', block: `Block ${username}?` };

  const openProfile = (): void => {
    onClose();
    navigation.navigate('Profile', { userId });
  };

  return (
    <Sheet isVisible title={titles[step]} onClose={onClose}>
      {step === 'menu' && (
        <>
          <MessageQuote message={message} />
          <SettingsRow icon="person" tint="blue" title="See profile" onPress={openProfile} />
          <SettingsRow icon="flag" tint="yellow" title="Report message" onPress={() => setStep('report')} />
          <SettingsRow icon="ban" tint="pink" title="Block" isDestructive onPress={() => setStep('block')} />
        </>
      )}
      {step === 'report' && <ReportForm targetType="message" targetId={message.id} onDone={onClose} />}
      {step === 'block' && <BlockForm userId={userId} username={username} onDone={onClose} />}
    </Sheet>
  );
}

export function MessageMenuSheet(props: MessageMenuProps): ReactNode {
  const isOwn = props.row.message.authorId === useAccount().id;
  return isOwn ? <OwnMessageSheet {...props} /> : <OtherMessageSheet {...props} />;
}
