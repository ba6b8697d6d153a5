import type { ReactElement } from 'react';

import { MissingPage } from '@/components/shell/missing-page';

export default function NotFoundScreen(): ReactElement {
  return <MissingPage what="page" />;
}
