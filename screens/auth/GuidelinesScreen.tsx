import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Coffee from 'lucide-react-native/icons/coffee';
import Flag from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import type { ScreenProps } from '../../navigation/types';
import { ContactRow } from './ContactRow';

const RULES = [
  {
    icon: HeartHandshake,
    title: 'Be kind',
    subtitle: 'Judge the cup, never the person. No harassment, hate or threats.',
  },
  {
    icon: Coffee,
    title: 'Keep it about coffee',
    subtitle: 'No spam or adverts, and nothing sexual, violent or illegal.',
  },
  {
    icon: BadgeCheck,
    title: 'Be honest',
    subtitle: 'Rate what you tasted. Say so if you work for the roaster or got the bag for free.',
  },
  {
    icon: ShieldCheck,
    title: "Share what's yours",
    subtitle: "Post your own words and photos, and leave out other people's details.",
  },
];

export function GuidelinesScreen({ navigation }: ScreenProps<'Guidelines'>): ReactElement {
  return (
    <Screen header={<NavigationBar title="Community guidelines" onBack={navigation.goBack} />}>
      <Typography tone="textMuted">
        Four rules keep Peaberry a good place to talk coffee. Curators remove posts and comments
        that break them.
      </Typography>
      <ListGroup divided={false}>
        {RULES.map(rule => (
          <ListRow key={rule.title} {...rule} iconTone="accent" />
        ))}
      </ListGroup>
      <ListGroup title="If something is wrong" divided={false}>
        <ListRow
          icon={Flag}
          title="Report it"
          subtitle="Use the menu on any post or comment. The author isn't told who reported it."
        />
        <ListRow
          icon={Ban}
          title="Block the person"
          subtitle="You won't see each other's posts, comments or profiles."
        />
        <ContactRow />
      </ListGroup>
    </Screen>
  );
}
