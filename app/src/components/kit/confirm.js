import { createContext, use } from 'react';

export const Confirm = createContext(null);

export const DISCARD_QUESTION = {
  title: 'Leave without saving?',
  message: 'What you have typed here will be lost.',
  confirmTitle: 'Discard',
  cancelTitle: 'Keep editing',
  isDestructive: true,
};

/**
 * @returns {(question: { title: string, message: string, confirmTitle: string, cancelTitle?: string,
 *   isDestructive?: boolean }) => Promise<boolean>}
 */
export const useConfirm = () => use(Confirm);
