import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { createContext, useRef, useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../styles/tokens';
import { useDialog } from '../modal/dialogContext';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { FieldViews } from './Field';

export const SubmitForm = createContext(null);

// An error can be about the field before it too.
const ROOM_ABOVE_ERROR = 3.5 * size.touch;

const LEAVE = {
  title: 'Leave without saving?',
  message: 'What you entered here will be lost.',
  yes: 'Leave',
  no: 'Stay',
};

function AskBeforeLeaving({ submitting }) {
  const dialog = useDialog();
  const navigation = useNavigation();
  const hasChanges = Object.keys(useFormState().dirtyFields).length > 0;
  usePreventRemove(hasChanges, async ({ data }) => {
    if (submitting.current || (await dialog.ask(LEAVE))) navigation.dispatch(data.action);
  });
  return null;
}

/**
 * A screen that is one form with its main button. Errors, the server's too, go beside their fields, and it
 * scrolls to the first. Leaving it with changes asks first, unless `mayLeave`. It waits for `ready` before sending.
 */
export function FormScreen({ form, submitLabel, onSubmit, ready, mayLeave, problem, children }) {
  const [views] = useState(() => new Map());
  const [failure, setFailure] = useState(null);
  const scroll = useRef(null);
  const content = useRef(null);
  const submitting = useRef(false);

  function scrollToFirst(errors) {
    let first = Infinity;
    for (const name of Object.keys(errors)) {
      views.get(name)?.measureLayout(content.current, (x, y) => {
        first = Math.min(first, y);
        scroll.current?.scrollTo({ y: Math.max(0, first - ROOM_ABOVE_ERROR) });
      });
    }
  }

  function showErrors(errors) {
    scrollToFirst(errors);
    setFailure(Object.entries(errors).find(([name]) => !views.get(name))?.[1].message);
  }

  async function submit() {
    if (submitting.current) return;
    submitting.current = true;
    setFailure(null);
    try {
      await ready?.();
      await form.handleSubmit((values) => onSubmit(values), showErrors)();
    } catch (error) {
      const errors = Object.entries(error.fields ?? { root: error.message }).map(([name, message]) => [
        name,
        { message },
      ]);
      for (const [name, each] of errors) form.setError(name, each);
      showErrors(Object.fromEntries(errors));
    }
    submitting.current = false;
  }

  const footer = (
    <>
      <Notice tone="red" message={failure ?? problem} />
      <Button kind="main" label={submitLabel} onPress={submit} />
    </>
  );

  return (
    <FormProvider {...form}>
      {!mayLeave && <AskBeforeLeaving submitting={submitting} />}
      <Screen footer={footer} scrollRef={scroll} contentRef={content}>
        <FieldViews value={views}>
          <SubmitForm value={submit}>
            <View style={styles.fields}>{children}</View>
          </SubmitForm>
        </FieldViews>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg, padding: space.xs } });
