import { useServices, useSetting } from '../contexts/services.js';
import { SiteContext } from '../contexts/site.js';
import { siteList } from '../queries/sites.js';
import { useRead } from '../queries/useRead.js';

export function SiteProvider({ children }) {
  const { settings } = useServices();
  const sites = useRead(siteList);
  const activeSiteId = useSetting('activeSiteId');
  if (!sites) return null;
  const site = sites.find(({ id }) => id === activeSiteId) ?? sites[0] ?? null;
  const switchTo = (id) => settings.set({ activeSiteId: id });
  return <SiteContext value={{ site, sites, switchTo }}>{children}</SiteContext>;
}
