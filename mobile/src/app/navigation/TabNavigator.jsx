import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useAccount, useActiveRole } from "@/hooks/useAccount";
import { listTabNames } from "@/services/routes";
import { renderScreenLayout } from "./renderScreenLayout";
import { TAB_SCREENS } from "./screens";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator();

/** Holds the tabs of all the account's roles, so that a link reaches each. TabBar shows one role's. */
export function TabNavigator() {
  const { roles } = useAccount();
  const activeRole = useActiveRole();
  return (
    <Tabs.Navigator
      initialRouteName={listTabNames([activeRole])[0]}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      {listTabNames(roles).map((name) => (
        <Tabs.Screen key={name} name={name} component={TAB_SCREENS[name]} />
      ))}
    </Tabs.Navigator>
  );
}
