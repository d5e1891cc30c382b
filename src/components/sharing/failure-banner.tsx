import type { ComponentProps } from 'react';

import { Banner } from '../banner';
import type { FailureText } from './failure-messages';

interface FailureBannerProps<Status extends string> {
  failure: { status: Status } | null;
  texts: Record<Status, FailureText>;
  action?: ComponentProps<typeof Banner>['action'];
}

export function FailureBanner<Status extends string>({
  failure,
  texts,
  action,
}: FailureBannerProps<Status>) {
  if (failure === null) {
    return null;
  }
  const icon = failure.status === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline';
  return <Banner tone="error" icon={icon} action={action} {...texts[failure.status]} />;
}
