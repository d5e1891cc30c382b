import { Banner } from '../banner';
import type { FailureText } from './failure-messages';

interface FailureBannerProps<Status extends string> {
  failure: { status: Status } | null;
  texts: Record<Status, FailureText>;
}

export function FailureBanner<Status extends string>({
  failure,
  texts,
}: FailureBannerProps<Status>) {
  if (failure === null) {
    return null;
  }
  const icon = failure.status === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline';
  return <Banner tone="error" icon={icon} {...texts[failure.status]} />;
}
