import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { ICON_BUTTON_INSET } from '../IconButton';
import { Remark } from '../Remark';
import { Row } from '../Row';

export interface FieldProps {
  label: string;
  /** A small button at the end of the label's line. */
  action?: ReactNode;
  error?: string;
  warning?: string;
}

export function Field({
  label,
  action,
  error,
  warning,
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <View style={styles.field}>
      <Row>
        <AppText variant="caption" color="muted" fills>
          {label}
        </AppText>
        {action && <View style={styles.action}>{action}</View>}
      </Row>
      {children}
      {error && <Remark tone="error" text={error} />}
      {warning && !error && <Remark tone="warning" text={warning} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  action: { marginRight: -ICON_BUTTON_INSET, marginVertical: -6 },
});
