// A browser runs nothing while the page is closed; the queue is sent when it next opens.
export {};
