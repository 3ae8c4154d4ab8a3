// A phone has its own phonebook and WhatsApp, so it runs the product's entry point as it is.
import '@dealbook/mobile/index';
