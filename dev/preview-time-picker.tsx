import { Button } from '../src/components/button';
import { Sheet } from '../src/components/sheet';
import type { TimePickerProps } from '../src/platform/services';
import { radius } from '../src/theme/metrics';
import { useTheme } from '../src/theme/theme';
import { fontFamily } from '../src/theme/typography';

/** The iOS sheet, with the browser's time input in place of the native spinner. */
export function PreviewTimePicker({ isVisible, time, onChange, onDismiss }: TimePickerProps) {
  const { colors, scheme } = useTheme();
  return (
    <Sheet
      isVisible={isVisible}
      title="Time"
      footer={<Button label="Done" onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <input
        type="time"
        aria-label="Time"
        required
        defaultValue={time}
        // The value is empty while the hour or the minute is incomplete.
        onChange={({ target }) => target.value !== '' && onChange(target.value)}
        style={{
          padding: 20,
          border: 'none',
          borderRadius: radius.card,
          background: colors.surfaceVariant,
          color: colors.onSurface,
          colorScheme: scheme,
          font: `32px ${fontFamily.semiBold}`,
          textAlign: 'center',
        }}
      />
    </Sheet>
  );
}
