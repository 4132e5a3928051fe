import { useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../constants/theme';
import { useAnnouncement } from './announce';
import Icon from './Icon';
import { RevealContext } from './ScrollBody';
import Text from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends FieldProps {
  /** Lets the control point at its error and hint. */
  notesId?: string;
  hasKeyboard?: boolean;
  children: ReactNode;
}

/** The label above a control, and its error and hint below. */
const Field = ({ label, hint, error, notesId, hasKeyboard, children }: FieldFrameProps): ReactElement => {
  const field = useRef<View>(null);
  const control = useRef<View>(null);
  const notes = useRef<View>(null);
  const { reveal, follow } = useContext(RevealContext) ?? {};
  useAnnouncement(error);
  // Save must never seem to do nothing while an error lies off the screen.
  useEffect(() => {
    if (error) reveal?.([field.current, notes.current]);
  }, [error, reveal]);
  useEffect(() => {
    if (!hasKeyboard) return undefined;
    follow?.([field.current, control.current]);
    reveal?.([field.current, control.current]);
    return () => follow?.(undefined);
  }, [hasKeyboard, follow, reveal]);

  return (
    <View ref={field} style={styles.field}>
      <Text variant="label">{label}</Text>
      <View
        ref={control}
        style={styles.field}
        onLayout={() => hasKeyboard && reveal?.([field.current, control.current])}
      >
        {children}
      </View>
      {!!(error || hint) && (
        <View ref={notes} id={notesId} style={styles.notes}>
          {!!error && (
            <View role="alert" aria-live="assertive" style={styles.error}>
              <Icon name="alert-circle" size={20} color={colors.danger} />
              <Text variant="label" color="danger" style={styles.errorText}>
                {error}
              </Text>
            </View>
          )}
          {!!hint && (
            <Text variant="detail" color="secondary">
              {hint}
            </Text>
          )}
        </View>
      )}
    </View>
  );
};

export const frameStyles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    backgroundColor: colors.card,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  field: { gap: space.sm },
  notes: { gap: space.xs },
  error: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  errorText: { flex: 1 },
});

export default Field;
