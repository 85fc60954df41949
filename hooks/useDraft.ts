import { useCallback, useState } from 'react';

// A field that was typed in and then put back counts as unchanged.
const asTyped = (draft: unknown) =>
  JSON.stringify(draft, (key, value) => (key === 'stored' || key === 'was' ? undefined : value));

export type EditDraft<Draft> = (patch: Partial<Draft> | ((draft: Draft) => Partial<Draft>)) => void;

/** A form's input, and whether it differs from what the form opened with. */
export function useDraft<Draft extends object>(create: () => Draft) {
  const [initial] = useState(create);
  const [initialText] = useState(() => asTyped(initial));
  const [draft, setDraft] = useState(initial);
  const edit: EditDraft<Draft> = useCallback(
    (patch) =>
      setDraft((current) => ({
        ...current,
        ...(typeof patch === 'function' ? patch(current) : patch),
      })),
    [],
  );
  return { draft, edit, isDirty: draft !== initial && asTyped(draft) !== initialText };
}
