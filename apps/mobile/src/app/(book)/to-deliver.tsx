export { ToDeliverScreen as default } from '../../features/deliveries/to-deliver-screen';
