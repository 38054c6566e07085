<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light" />
    <title>{{ content.subject }}</title>
  </head>
  {# Mail clients drop style sheets, so the layout is a table with inline styles. #}
  <body style="margin: 0; padding: 24px 12px; background: #f0f0f0">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width: 100%; max-width: 520px; table-layout: fixed; font: 16px/24px Poppins, 'Segoe UI', Helvetica, Arial, sans-serif; color: #000000; overflow-wrap: break-word">
      <tr>
        <td style="padding: 16px 28px; background: #08820e; border-radius: 20px 20px 0 0; font-size: 20px; font-weight: 600; color: #ffffff">Milepost</td>
      </tr>
      <tr>
        <td style="padding: 28px; background: #ffffff; border-radius: 0 0 20px 20px">
          <h1 style="margin: 0; font-size: 20px; line-height: 28px; font-weight: 600">{{ content.heading }}</h1>
          {% for paragraph in content.paragraphs %}
          <p style="margin: 12px 0 0">{{ paragraph|linebreaksbr }}</p>
          {% endfor %}
          {% if content.code %}
          <p style="margin: 20px 0 0; padding: 16px; background: #f0f0f0; border-radius: 16px; font-size: 28px; line-height: 34px; font-weight: 600; letter-spacing: 6px; text-align: center">{{ content.code }}</p>
          {% endif %}
          {% for item in content.items %}
          <p style="margin: 8px 0 0; padding: 12px 16px; background: #f0f0f0; border-radius: 16px">
            {% if item.url %}<a href="{{ item.url }}" style="font-weight: 600; color: #066b0b">{{ item.title }}</a>{% else %}<strong>{{ item.title }}</strong>{% endif %}
            {% if item.detail %}<br /><span style="font-size: 14px; color: #5c5c5c">{{ item.detail }}</span>{% endif %}
          </p>
          {% endfor %}
          {% if content.action %}
          <p style="margin: 24px 0 0">
            <a href="{{ content.action.url }}" style="display: block; padding: 14px 24px; background: #08820e; border-radius: 26px; font-weight: 600; color: #ffffff; text-align: center; text-decoration: none">{{ content.action.label }}</a>
          </p>
          {% endif %}
          {% if content.footnote %}
          <p style="margin: 24px 0 0; font-size: 13px; line-height: 18px; color: #5c5c5c">{{ content.footnote }}</p>
          {% endif %}
        </td>
      </tr>
      <tr>
        <td style="padding: 16px; font-size: 12px; color: #5c5c5c; text-align: center">Milepost. Every vehicle, live on one map.</td>
      </tr>
    </table>
  </body>
</html>
