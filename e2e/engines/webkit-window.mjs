// The browser that WebKitWebDriver starts, run by gjs. A driven WebKit ignores `print()` and has no
// print command, so here a page can post a paper's name to be printed on it, to FOLDER/printed.pdf.
import Gtk from 'gi://Gtk?version=3.0';
import WebKit from 'gi://WebKit2?version=4.1';
import system from 'system';

const [folder] = system.programArgs;

function printToFile(_messages, message) {
  const paper = Gtk.PaperSize.new(message.get_js_value().to_string());
  const [setup, settings] = [new Gtk.PageSetup(), new Gtk.PrintSettings()];
  setup.set_paper_size_and_default_margins(paper);
  settings.set_paper_size(paper);
  settings.set_printer('Print to File');
  settings.set(Gtk.PRINT_SETTINGS_OUTPUT_URI, `file://${folder}/printed.pdf`);
  new WebKit.PrintOperation({
    web_view: view,
    page_setup: setup,
    print_settings: settings,
  }).print();
}

Gtk.init(null);
const context = new WebKit.WebContext({
  website_data_manager: new WebKit.WebsiteDataManager({
    base_data_directory: `${folder}/data`,
    base_cache_directory: `${folder}/cache`,
  }),
});
const view = new WebKit.WebView({
  web_context: context,
  is_controlled_by_automation: true,
  settings: new WebKit.Settings({ enable_media_stream: true }),
});
view.user_content_manager.register_script_message_handler('print');
view.user_content_manager.connect('script-message-received::print', printToFile);
view.connect('close', Gtk.main_quit);

context.set_automation_allowed(true);
context.connect('automation-started', (_context, session) => {
  session.set_application_info(new WebKit.ApplicationInfo());
  session.connect('create-web-view', () => view);
  session.connect('will-close', Gtk.main_quit);
});

const frame = new Gtk.Window({ default_width: 390, default_height: 844, child: view });
frame.show_all();
Gtk.main();
