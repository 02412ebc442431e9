import type { ReactNode } from 'react';
import { Column, Row } from './layout';
import { Heading } from './text';

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Heading>{title}</Heading>
        {action}
      </Row>
      <Column gap="none">{children}</Column>
    </Column>
  );
}
