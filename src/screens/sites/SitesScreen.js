import { Image } from 'react-native';
import icon from '../../../assets/icon.png';
import { AddButton } from '../../components/AddButton.js';
import { Badge } from '../../components/Badge.js';
import { BudgetBar } from '../../components/BudgetBar.js';
import { Button, IconButton } from '../../components/Button.js';
import { Card, Page, Row } from '../../components/Layout.js';
import { List } from '../../components/List.js';
import { Frame, Screen } from '../../components/Screen.js';
import { Tap } from '../../components/Tap.js';
import { Text } from '../../components/Text.js';
import { SITE_STATUSES } from '../../constants/kinds.js';
import { useSites } from '../../contexts/site.js';
import { useAction } from '../../hooks/useAction.js';
import { useLink } from '../../hooks/useLink.js';
import { siteCards } from '../../queries/sites.js';
import { useRead } from '../../queries/useRead.js';
import { makeStyles } from '../../theme/makeStyles.js';
import { radius, size, space } from '../../theme/tokens.js';
import { dotted } from '../../utils/text.js';

const useStyles = makeStyles((colors) => ({
  card: { padding: 0, borderWidth: size.outline },
  current: { borderColor: colors.primary },
  opener: { padding: space.md, gap: space.sm },
  name: { paddingRight: space.xl },
  edit: { position: 'absolute', top: space.xs, right: space.xs },
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
    paddingTop: 0,
  },
  emblem: { width: size.emblem, height: size.emblem, borderRadius: radius.card },
}));

function SiteCard({ site, isCurrent, onOpen }) {
  const link = useLink();
  const styles = useStyles();
  const about = dotted(site.location, site.clientName);
  return (
    <Card style={[styles.card, isCurrent && styles.current]}>
      <Tap onPress={onOpen} style={styles.opener}>
        <Text variant="title" style={styles.name}>
          {site.name}
        </Text>
        <Row wrap>
          <Badge {...SITE_STATUSES[site.status]} />
          {isCurrent && <Badge label="Current site" />}
        </Row>
        {about !== '' && <Text variant="caption">{about}</Text>}
        <BudgetBar spend={site.spend} />
        <Text variant="label" tone="primary" align="right">
          Open site
        </Text>
      </Tap>
      <Row style={styles.edit}>
        <IconButton
          icon="pencil-outline"
          tone="primary"
          label={`Edit ${site.name}`}
          {...link('SiteForm', { id: site.id })}
        />
      </Row>
    </Card>
  );
}

function FirstRun() {
  const link = useLink();
  const styles = useStyles();
  const footer = (
    <>
      <Button mode="contained" label="Create your first site" {...link('SiteForm')} />
      <Button label="Restore…" {...link('Restore')} />
    </>
  );
  return (
    <Frame footer={footer}>
      <Page contentContainerStyle={styles.welcome}>
        <Image source={icon} aria-hidden style={styles.emblem} />
        <Text variant="figure" role="heading">
          Sahul
        </Text>
        <Text align="center">
          Attendance, wages, materials and supplier khata for your building sites.
        </Text>
        <Text variant="caption" align="center">
          No account and no internet needed. Your books stay on this phone.
        </Text>
      </Page>
    </Frame>
  );
}

export function SitesScreen({ navigation }) {
  const link = useLink();
  const { site: current, switchTo } = useSites();
  const cards = useRead(siteCards);
  const [act] = useAction();
  if (!current) return <FirstRun />;

  async function open(id) {
    if ((await act(() => switchTo(id), 'Could not switch')).saved)
      navigation.reset({ routes: [{ name: 'Tabs' }] });
  }
  return (
    <Screen title="Sites">
      <List
        fits={3}
        rows={cards}
        spaced
        renderRow={(site) => (
          <SiteCard site={site} isCurrent={site.id === current.id} onOpen={() => open(site.id)} />
        )}
      />
      <AddButton label="Add site" {...link('SiteForm')} />
    </Screen>
  );
}

SitesScreen.opensWith = () => [[siteCards]];
