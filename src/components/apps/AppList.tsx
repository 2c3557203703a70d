import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ComponentType, type PropsWithChildren, useMemo, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { APP_LIST, COMMON } from '../../constants/common';
import { type ListedApp, searchApps } from '../../engine/apps/list';
import type { InstalledApps } from '../../hooks/useInstalledApps';
import { useSize } from '../../hooks/useLayout';
import { COLUMN_WIDTH, RADIUS, SPACE, themed, usePalette } from '../../theme';
import { AboveKeyboard } from '../AboveKeyboard';
import { Caption, CARD_PADDING, Hint } from '../Card';
import { EmptyState } from '../EmptyState';
import { Frame } from '../Frame';
import { CircleAlert, Search } from '../icons';
import { SearchField } from './SearchField';

const keyOf = (app: ListedApp) => app.packageName;
/** Search results start at the top, rather than wherever the first row that is left has moved to. */
const UNANCHORED = { disabled: true };

export interface AppRowProps {
    app: ListedApp;
}

interface NoRowsProps {
    installed: InstalledApps;
}

function NoRows({ installed: { apps, failed, reload } }: NoRowsProps) {
    const styles = useStyles();
    const { brand } = usePalette();
    if (apps) {
        return <EmptyState icon={Search} {...(apps.length > 0 ? APP_LIST.noMatch : APP_LIST.none)} />;
    }
    if (failed) {
        return <EmptyState icon={CircleAlert} {...APP_LIST.failed} action={{ label: COMMON.retry, onPress: reload }} />;
    }
    return (
        <View style={styles.loading}>
            <ActivityIndicator aria-label={APP_LIST.loading} color={brand} />
            <Hint>{APP_LIST.loading}</Hint>
        </View>
    );
}

interface AppListProps extends NoRowsProps, PropsWithChildren {
    caption: string;
    AppRow: ComponentType<AppRowProps>;
}

/** A whole screen: `children`, then a search field over the installed apps. */
export function AppList({ installed, caption, AppRow, children }: AppListProps) {
    const styles = useStyles();
    const list = useRef<FlashListRef<ListedApp>>(null);
    const [viewport, onViewportLayout] = useSize();
    const [lead, onLeadLayout] = useSize();
    const [query, setQuery] = useState('');
    const { apps } = installed;
    const found = useMemo(() => searchApps(apps ?? [], query), [apps, query]);

    const content = {
        paddingHorizontal: SPACE.lg + Math.max(0, viewport.width - COLUMN_WIDTH) / 2,
        paddingVertical: SPACE.lg,
        // Holds the field at the top, clear of the keyboard, however few apps match.
        minHeight: query === '' ? undefined : lead.height + SPACE.lg + viewport.height,
    };
    const header = (
        <View style={styles.header}>
            <View onLayout={onLeadLayout} style={styles.lead}>
                {children}
            </View>
            <SearchField
                placeholder={apps ? APP_LIST.searchAll(apps.length) : APP_LIST.search}
                value={query}
                onChange={setQuery}
                onFocus={() => list.current?.scrollToOffset({ offset: lead.height + SPACE.lg, animated: false })}
            />
            {found.length > 0 && <Caption>{caption}</Caption>}
        </View>
    );

    return (
        <Frame>
            <AboveKeyboard onLayout={onViewportLayout}>
                <FlashList
                    ref={list}
                    data={found}
                    keyExtractor={keyOf}
                    renderItem={({ item, index }) => (
                        <View
                            style={[
                                styles.cell,
                                index === 0 && styles.first,
                                index === found.length - 1 && styles.last,
                            ]}>
                            <View style={index > 0 && styles.divided}>
                                <AppRow app={item} />
                            </View>
                        </View>
                    )}
                    ListHeaderComponent={header}
                    ListEmptyComponent={<NoRows installed={installed} />}
                    contentContainerStyle={content}
                    keyboardShouldPersistTaps="handled"
                    maintainVisibleContentPosition={UNANCHORED}
                />
            </AboveKeyboard>
        </Frame>
    );
}

const useStyles = themed(palette => ({
    header: { gap: SPACE.md, paddingBottom: SPACE.md },
    lead: { gap: SPACE.md },
    loading: { alignItems: 'center', gap: SPACE.sm, padding: SPACE.xl },
    cell: {
        paddingHorizontal: CARD_PADDING,
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderColor: palette.line,
        backgroundColor: palette.surface,
    },
    first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
    last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
    divided: { borderTopWidth: 1, borderColor: palette.line },
}));
