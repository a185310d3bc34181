import { useTexts, type FormDraft } from '@guestlist/client/react';
import { lookStyles, lookTextLengths } from '@guestlist/domain';
import { lookTexts } from '@guestlist/messages/look';
import { suggestedColours } from '@guestlist/theme/event-palette';
import { Button, ColorInput, Group, Radio, SimpleGrid, Stack, Textarea, TextInput } from '@mantine/core';
import { useState, type ChangeEvent, type ReactElement } from 'react';
import { Form, Unsaved } from '../kit/form';
import { Section } from '../kit/page';
import { useSubmit } from '../kit/use-submit';
import styles from './look-editor.module.css';
import { hasBadColour, lookOf, type LookValues } from './look-values';
import { PictureField } from './picture-field';

export function LookForm({ draft }: { draft: FormDraft<LookValues> }): ReactElement {
  const t = useTexts(lookTexts);
  const submit = useSubmit();
  const [wasTried, setTried] = useState(false);
  const { values } = draft;

  const text = (name: keyof typeof lookTextLengths): object => ({
    label: t(name),
    maxLength: lookTextLengths[name],
    value: values[name],
    onChange: ({ target }: ChangeEvent<HTMLInputElement>) => draft.set({ [name]: target.value }),
  });

  async function save(form: HTMLFormElement): Promise<void> {
    setTried(true);
    if (hasBadColour(values)) return form.querySelector<HTMLElement>('[name=colour]')?.focus();
    if (await submit([{ kind: 'event.edit', changes: { look: lookOf(values) } }], t('saved'))) draft.discard();
  }

  return (
    <Form onSubmit={save}>
      <div className={styles.fields}>
        <Section title={t('invitation')} hint={t('placesHint')}>
          <Stack>
            <Radio.Group label={t('style')} value={values.style} onChange={(style) => draft.set({ style })}>
              <SimpleGrid cols={2} spacing="sm">
                {lookStyles.map((style) => (
                  <Radio
                    key={style}
                    value={style}
                    label={t(`styles.${style}`)}
                    description={t(`styleHints.${style}`)}
                  />
                ))}
              </SimpleGrid>
            </Radio.Group>
            <ColorInput
              name="colour"
              label={t('colour')}
              description={t('colourHint')}
              error={wasTried && hasBadColour(values) && t('colourInvalid')}
              inputWrapperOrder={['label', 'input', 'error', 'description']}
              swatches={suggestedColours}
              swatchesPerRow={suggestedColours.length / 2}
              withEyeDropper={false}
              fixOnBlur={false}
              value={values.colour}
              onChange={(typed) => draft.set({ colour: typed.trim().replace(/^[\da-f]{6}$/i, '#$&') })}
            />
            <PictureField use="cover" pictureId={values.coverId} onChange={(coverId) => draft.set({ coverId })} />
            <Textarea autosize minRows={3} {...text('words')} />
            <TextInput {...text('dressCode')} />
          </Stack>
        </Section>
        <Section title={t('signature')}>
          <Stack>
            <PictureField use="logo" pictureId={values.logoId} onChange={(logoId) => draft.set({ logoId })} />
            <TextInput {...text('producer')} />
            <TextInput {...text('contact')} />
          </Stack>
        </Section>
      </div>
      <Group className={styles.saving}>
        <Button type="submit">{t('save')}</Button>
        <Unsaved draft={draft} />
      </Group>
    </Form>
  );
}
