export { useResultSync as useAttemptSync } from '@/hooks/useResultSync';
