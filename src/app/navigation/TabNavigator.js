import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {AccountTab} from './routes/account/AccountTab';
import {CatalogTab} from './routes/catalogRoutes';
import {CollectionTab} from './routes/collectionRoutes';
import {RostersTab} from './routes/rosterRoutes';
import {RulesTab} from './routes/rules/RulesTab';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export function TabNavigator() {
    return (
        <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
            <Tabs.Screen name="Catalog" component={CatalogTab} />
            <Tabs.Screen name="Rosters" component={RostersTab} />
            <Tabs.Screen name="Collection" component={CollectionTab} />
            <Tabs.Screen name="Rules" component={RulesTab} />
            <Tabs.Screen name="Account" component={AccountTab} />
        </Tabs.Navigator>
    );
}
