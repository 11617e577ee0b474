import {
  BarChart2,
  Bell,
  Calendar,
  Edit3,
  type Icon,
  List,
  Settings,
  Shield,
  Upload,
  UserCheck,
  Users,
} from "react-feather";

export interface NavigationItem {
  path: string;
  label: string;
  icon: Icon;
  isAdministratorOnly?: boolean;
  hasFollowUpCount?: boolean;
}

export const NAVIGATION_ITEMS: NavigationItem[] = [
  { path: "/", label: "Day board", icon: Calendar },
  { path: "/needs-attention", label: "Needs attention", icon: Bell, hasFollowUpCount: true },
  { path: "/service-users", label: "Service users", icon: Users },
  { path: "/workers", label: "Workers", icon: UserCheck },
  { path: "/late-entries", label: "Late entries", icon: Edit3 },
  { path: "/reports", label: "Reports", icon: BarChart2 },
  { path: "/audit-trail", label: "Audit trail", icon: List },
  { path: "/import", label: "Import", icon: Upload },
  { path: "/privacy", label: "Privacy", icon: Shield, isAdministratorOnly: true },
  { path: "/settings", label: "Settings", icon: Settings, isAdministratorOnly: true },
];
