import type { IconName } from '@/components/ui/Icon';
import type { ActivitySection } from '@/domain/parents/activity';

interface SectionLabels {
  label: string;
  icon: IconName;
  emptyTitle: string;
  emptyMessage: string;
}

export const SECTION_LABELS: Record<ActivitySection, SectionLabels> = {
  posts: {
    label: 'Posts',
    icon: 'brush',
    emptyTitle: 'No posts yet',
    emptyMessage: 'Everything your child sends appears here, even before a moderator has checked it.',
  },
  comments: {
    label: 'Comments',
    icon: 'chatbox',
    emptyTitle: 'No comments yet',
    emptyMessage: 'What your child writes under posts appears here.',
  },
  messages: {
    label: 'Messages',
    icon: 'chatbubbles',
    emptyTitle: 'No messages',
    emptyMessage:
      'What your child sends in Groups stays here for 90 days. Other children’s words are not shown.',
  },
  friends: {
    label: 'Friends',
    icon: 'happy',
    emptyTitle: 'No friends yet',
    emptyMessage: 'A friend appears here once both children have said yes.',
  },
  groups: {
    label: 'Groups',
    icon: 'people',
    emptyTitle: 'No Groups yet',
    emptyMessage: 'The Groups that your child joins or starts appear here.',
  },
  quizzes: {
    label: 'Quizzes',
    icon: 'bulb',
    emptyTitle: 'No quizzes yet',
    emptyMessage: 'Each finished quiz appears here with its result.',
  },
  scores: {
    label: 'Scores',
    icon: 'game-controller',
    emptyTitle: 'No scores yet',
    emptyMessage: 'Your child’s best score in each game appears here.',
  },
  sanctions: {
    label: 'Moderation',
    icon: 'shield',
    emptyTitle: 'Nothing to report',
    emptyMessage: 'If a moderator ever steps in, you’ll see when and why here.',
  },
};
