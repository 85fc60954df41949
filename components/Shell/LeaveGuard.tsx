import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useBrowserGuard } from '@/hooks/useBrowserGuard';
import { SetUnsavedForms, type UnsavedForm } from '@/hooks/useFormExit';
import { confirm } from '@/utils/dialog';

const DISCARD = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  cancelLabel: 'Keep editing',
};

function AskFirst({ forms }: { forms: UnsavedForm[] }) {
  const navigation = useNavigation();
  useBrowserGuard();
  usePreventRemove(true, async ({ data }) => {
    const mayLeave = forms.every((form) => form.mayLeave) || (await confirm('Discard', DISCARD));
    if (mayLeave) navigation.dispatch(data.action);
  });
  return null;
}

/**
 * Asks before a screen with unsaved input is left. It stands apart from the forms, because the
 * router's hook renders its caller a second time.
 */
export function LeaveGuard({ children }: { children: ReactNode }) {
  const [forms, setForms] = useState<UnsavedForm[]>([]);
  return (
    <SetUnsavedForms value={setForms}>
      {children}
      {forms.length > 0 && <AskFirst forms={forms} />}
    </SetUnsavedForms>
  );
}
