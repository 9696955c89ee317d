import { useState } from 'react';
import { useConfirm } from '../kit';

/**
 * The sheets in which decisions about one thing are typed. A sheet hides the page, so if the thing's
 * `version` changes beneath it, sending first says how it now stands.
 * @param {object} options
 * @param {{ title: string, message: string }} options.ifChanged
 * @param {(name: string, values: { version: number }) => Promise<void>} options.decide
 */
export function useDecisionSheets({ version, ifChanged, decide }) {
  const confirm = useConfirm();
  const [opened, setOpened] = useState();

  const close = (name) => setOpened((latest) => (latest?.name === name ? undefined : latest));

  async function submit(name, values) {
    const question = { ...ifChanged, confirmTitle: 'Go ahead anyway' };
    if (version !== opened?.version && !(await confirm(question))) return;
    await decide(name, { ...values, version });
    close(name);
  }

  return {
    opens: (name) => () => setOpened({ name, version }),
    sheetProps: (name) => ({
      isOpen: opened?.name === name,
      onClose: () => close(name),
      onSubmit: (values) => submit(name, values),
    }),
  };
}
