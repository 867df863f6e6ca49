import CuisineDishesScreen from './CuisineDishesScreen';
import FoodLogScreen from './FoodLogScreen';
import PortionToolScreen from './PortionToolScreen';
import PrivateDishesScreen from './PrivateDishesScreen';
import PrivateDishFormScreen from './PrivateDishFormScreen';

export const FOOD_SCREENS = {
  FoodLog: FoodLogScreen,
  CuisineDishes: CuisineDishesScreen,
  PrivateDishes: PrivateDishesScreen,
  PrivateDishForm: PrivateDishFormScreen,
  PortionTool: PortionToolScreen,
};
