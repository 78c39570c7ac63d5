import { useRouter } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Navigation from 'lucide-react-native/icons/navigation';
import Settings from 'lucide-react-native/icons/settings';
import Zap from 'lucide-react-native/icons/zap';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../ServicesContext';
import { TabBar } from '../ui/TabBar';

const TABS = [
  { name: 'index', title: 'Board', Icon: Zap },
  { name: 'ride', title: 'Ride', Icon: Navigation },
  { name: 'history', title: 'History', Icon: ChartNoAxesColumn },
  { name: 'settings', title: 'Settings', Icon: Settings },
];

export function TabsLayout(): ReactElement {
  const { recorder } = useServices();
  const router = useRouter();
  const isRiding = useStore(recorder.store, ({ phase }) => phase !== 'idle');

  // A launch that recovered a ride opens on it.
  useEffect(() => {
    const { phase, summaryRideId } = recorder.store.getState();
    if (phase !== 'idle' || summaryRideId !== null) router.navigate('/ride');
  }, [recorder, router]);

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, title, Icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarBadge: name === 'ride' && isRiding ? 'A ride is in progress' : undefined,
            tabBarIcon: ({ color, size }) => <Icon color={color} size={size} />,
          }}
        />
      ))}
    </Tabs>
  );
}
