import { mdiAlertCircleOutline, mdiInformationOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Panel } from './panel';
import { Text } from './text';
import { space, type Tone } from './theme';

interface Props {
  message: string;
  tone?: Tone;
  icon?: string;
  /** What the student can do about it. */
  children?: ReactNode;
}

export function Notice({ message, tone = 'caution', icon, children }: Props) {
  const failed = tone === 'wrong';
  return (
    <Panel tone={tone} role={failed ? 'alert' : 'status'} style={{ padding: space.md }}>
      <Row gap="md" align="flex-start">
        <Icon
          path={icon ?? (failed ? mdiAlertCircleOutline : mdiInformationOutline)}
          color={tone}
        />
        <Column grow>
          <Text>{message}</Text>
        </Column>
      </Row>
      {children}
    </Panel>
  );
}
