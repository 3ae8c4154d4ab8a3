export { DeliveryScreen as default } from '../../../../features/deliveries/delivery-screen';
