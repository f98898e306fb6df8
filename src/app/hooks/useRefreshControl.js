import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useTheme} from 'app/theme/ThemeProvider';

/** Returns the `refreshControl` of a list. It spins until the promise of `onRefresh` settles. */
export function useRefreshControl(onRefresh) {
    const {colors} = useTheme();
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function handleRefresh() {
        setIsRefreshing(true);
        try {
            await onRefresh();
        } finally {
            setIsRefreshing(false);
        }
    }

    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.textSecondary}
            colors={[colors.onAccent]}
            progressBackgroundColor={colors.accent}
        />
    );
}
