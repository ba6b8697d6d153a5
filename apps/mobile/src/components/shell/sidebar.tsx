import { router, usePathname, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import QrCode from 'lucide-react-native/icons/qr-code';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Tap } from '@/components/ui/tap';
import { leaveScreen } from '@/components/ui/use-editor-exit';
import { color, corner, size, space, tint } from '@/constants/theme';
import { useLocal } from '@/lib/store/hooks';

type EntryProps = {
  label: string;
  icon: LucideIcon;
  href: Extract<Href, string>;
  current: boolean;
};

function Entry({ label, icon: Icon, href, current }: EntryProps): ReactElement {
  const path = usePathname();
  const here = path === href;
  function open(discarding: boolean): void {
    // Another tab of the same room lies beside its first, and any other screen above it.
    if (current && /\/(sessions|report)$/.test(path)) router.navigate(href);
    else if (href === '/' || current) router.dismissTo(href);
    else if (discarding) router.replace(href);
    else router.push(href);
  }
  const ink = current ? 'blue' : 'grey';
  return (
    <Tap
      href={href}
      aria-current={current ? 'page' : undefined}
      onPress={() => here || leaveScreen(open)}
      style={[styles.entry, current && styles.current]}
    >
      <Icon aria-hidden color={tint[ink].ink} size={18} />
      <AppText kind="strong" ink={ink} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Tap>
  );
}

export function Sidebar(): ReactElement {
  const path = usePathname();
  const rooms = useLocal(({ view }) => view.rooms());
  return (
    <View role="navigation" style={styles.sidebar}>
      <View style={[styles.entry, styles.brand]}>
        <QrCode aria-hidden color={color.brand} size={24} />
        <AppText kind="heading">QR Attendance</AppText>
      </View>
      <ScrollView>
        <Entry label="Rooms" icon={LayoutGrid} href="/" current={path === '/'} />
        {rooms.map(({ id, name }) => (
          <Entry
            key={id}
            label={name}
            icon={Users}
            href={`/room/${id}`}
            current={path.startsWith(`/room/${id}`)}
          />
        ))}
      </ScrollView>
      <Entry
        label="My account"
        icon={CircleUser}
        href="/account"
        current={path.startsWith('/account')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    backgroundColor: color.card,
    borderColor: color.hairline,
    borderRightWidth: 1,
    padding: space.md,
    width: size.sidebar,
  },
  brand: { marginBottom: space.lg },
  entry: {
    alignItems: 'center',
    borderRadius: corner.control,
    flexDirection: 'row',
    gap: space.md,
    minHeight: size.touch,
    paddingHorizontal: space.md,
  },
  current: { backgroundColor: tint.blue.wash },
  label: { flex: 1 },
});
