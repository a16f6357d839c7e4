import { openURL } from 'expo-linking';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { useShowToast } from '@/components/feedback/toast-context';
import { Row } from '@/components/layout/row';
import { isWebUrl } from '@/domain/text/links';

/** A card row that opens `url`. The scheme is checked again, since a synced record can hold any. */
export function VideoLinkRow({ url }: { url: string }): ReactElement {
  const showToast = useShowToast();

  function openLink(): void {
    if (!isWebUrl(url)) {
      showToast({ message: 'Only http and https links can be opened.', isError: true });
      return;
    }
    openURL(url).catch(() => showToast({ message: "Couldn't open the link.", isError: true }));
  }

  return (
    <Row title="Watch video" subtitle={url} subtitleLineCount={1} icon={Play} onPress={openLink} />
  );
}
