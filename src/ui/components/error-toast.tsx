import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { toAppError } from '../../domain/errors';
import { ERROR_MESSAGES, type Message } from '../text/messages';
import { MAX_COLUMN_WIDTH, radii } from '../theme';

type ShowError = (error: unknown) => void;

const ShowErrorContext = createContext<ShowError>(console.error);

/** Reports a failed action whose screen has no place of its own for the error. */
export function useShowError(): ShowError {
  return useContext(ShowErrorContext);
}

export function ErrorToastProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<Message>();
  const showError = useCallback((error: unknown) => setMessage(ERROR_MESSAGES[toAppError(error).code]), []);
  return (
    <ShowErrorContext value={showError}>
      {children}
      {message && (
        <Snackbar
          visible
          onDismiss={() => setMessage(undefined)}
          onIconPress={() => setMessage(undefined)}
          iconAccessibilityLabel="Dismiss"
          wrapperStyle={styles.wrapper}
          style={styles.toast}
        >
          {`${message.title} ${message.detail}`}
        </Snackbar>
      )}
    </ShowErrorContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  toast: { borderRadius: radii.card },
});
