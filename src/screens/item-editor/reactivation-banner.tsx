import { Banner } from '../../components/banner';
import { formatDuration } from '../../domain/format';
import { formatDateTime } from '../../domain/format-date';
import { getReactivationTime } from '../../domain/recurrence';
import { recurrenceDraftSchema, type RecurrenceDraft } from '../../domain/recurrence-draft';

interface ReactivationBannerProps {
  doneAt: number;
  draft: RecurrenceDraft;
  time: number;
}

/** Shows when a done item comes back with the interval that is being edited. */
export function ReactivationBanner({ doneAt, draft, time }: ReactivationBannerProps) {
  const recurrence = recurrenceDraftSchema.safeParse(draft).data ?? null;
  const reactivateAt = getReactivationTime(doneAt, recurrence);
  if (reactivateAt === null) {
    return null;
  }
  if (reactivateAt <= time) {
    return (
      <Banner
        icon="clock-outline"
        title="Back as soon as you save"
        message="That much time has already passed."
      />
    );
  }
  const dateTime = formatDateTime(reactivateAt, time);
  return (
    <Banner
      icon="clock-outline"
      title={`Back in ${formatDuration(reactivateAt - time)}`}
      message={dateTime.charAt(0).toUpperCase() + dateTime.slice(1)}
    />
  );
}
