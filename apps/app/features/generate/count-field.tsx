import { LIMITS } from '@flashcard-quiz/core/limits';
import { mdiMinus, mdiPlus } from '@mdi/js';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/button';
import { FormField } from '@/ui/form-field';
import type { GenerateForm } from './generate-form';

const STEP = 5;
const { min, max } = LIMITS.aiCards;

export function CountField({ form }: { form: UseFormReturn<GenerateForm> }) {
  const { t } = useTranslation();
  const count = Number(useWatch({ control: form.control, name: 'count' })) || 0;
  function step(by: number) {
    const next = Math.min(max, Math.max(min, count + by));
    form.setValue('count', String(next), { shouldValidate: true });
  }

  return (
    <FormField
      control={form.control}
      name="count"
      label={t('generate.count')}
      inputMode="numeric"
      selectTextOnFocus
      trailing={
        <>
          <IconButton
            icon={mdiMinus}
            label={t('generate.fewer')}
            disabled={count <= min}
            onPress={() => step(-STEP)}
          />
          <IconButton
            icon={mdiPlus}
            label={t('generate.more')}
            disabled={count >= max}
            onPress={() => step(STEP)}
          />
        </>
      }
    />
  );
}
