import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useCallback, useState } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

const Confirm = createContext(null);

/**
 * @returns {(question: { title: string, message: string, confirmTitle: string, cancelTitle?: string,
 *   isDestructive?: boolean }) => Promise<boolean>}
 */
export const useConfirm = () => use(Confirm);

/** Hosts every sheet, and the one confirmation that screens and sheets share. */
export function SheetProvider({ children }) {
  const [question, setQuestion] = useState({ serial: 0, isOpen: false });

  const confirm = useCallback(
    (asked) =>
      new Promise((resolve) =>
        setQuestion(({ serial }) => ({ ...asked, resolve, serial: serial + 1, isOpen: true })),
      ),
    [],
  );

  function answer(isConfirmed) {
    question.resolve(isConfirmed);
    setQuestion((latest) => (latest === question ? { ...latest, isOpen: false } : latest));
  }

  return (
    <Confirm value={confirm}>
      <BottomSheetModalProvider>
        {children}
        <Sheet
          key={question.serial}
          isOpen={question.isOpen}
          onClose={() => answer(false)}
          title={question.title}
        >
          <Text variant="input" color="label">
            {question.message}
          </Text>
          <View className="gap-1">
            <Button
              kind={question.isDestructive ? 'danger' : 'primary'}
              title={question.confirmTitle}
              onPress={() => answer(true)}
            />
            <Button
              kind="quiet"
              title={question.cancelTitle ?? 'Not now'}
              onPress={() => answer(false)}
            />
          </View>
        </Sheet>
      </BottomSheetModalProvider>
    </Confirm>
  );
}
