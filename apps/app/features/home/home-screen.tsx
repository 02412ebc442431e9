import { mdiPlus, mdiStar } from '@mdi/js';
import { useState } from 'react';
import { useLocalQuery } from '@/data/use-local-query';
import { showToast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { CheckRow } from '@/ui/check-row';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Segments } from '@/ui/segments';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';
import { Weave, WeaveBand } from '@/ui/weave';

export function HomeScreen() {
  const q = useLocalQuery(['x'], ['deck'], (c) =>
    c.store.db.selectFrom('deck').selectAll().execute(),
  );
  const [open, setOpen] = useState(false);
  return (
    <Screen
      title="Home"
      footer={
        <Button
          kind="primary"
          icon={mdiPlus}
          label="Create"
          onPress={() => {
            setOpen(true);
            showToast('Deck deleted', { label: 'Undo', onPress() {} });
          }}
        />
      }
    >
      <WeaveBand seed="a" />
      <Row>
        <Chip label="Starred" icon={mdiStar} selected />
        <Chip label={`Decks ${q.data?.length}`} selected={false} />
      </Row>
      <Section title="Recent decks">
        {['ab12', 'cdd', 'e9f8x', 'zq17'].map((s) => (
          <ListRow
            key={s}
            leading={<Weave seed={s} />}
            title="Cardiac cycle"
            detail="40 cards · ₱50 H₂O"
            onPress={() => {}}
          />
        ))}
      </Section>
      <Segments
        label="x"
        value="a"
        onChange={() => {}}
        options={[
          { value: 'a', label: 'All' },
          { value: 'b', label: 'Hard only' },
        ]}
      />
      <Notice message="You're offline" />
      {open && (
        <Sheet title="New folder" onClose={() => setOpen(false)}>
          <TextField label="Name" autoFocus />
          <CheckRow label="Strict" detail="Accents count" checked onChange={() => {}} />
        </Sheet>
      )}
    </Screen>
  );
}
