export { ListsScreen } from "./ListsScreen";
