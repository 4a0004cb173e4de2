scientific_name: Pulmonaria
family: Boraginaceae
common_names:
  de: Lungenkräuter
  en: Lungworts
intro:
  de: >-
    Lungenkräuter blühen im zeitigen Frühjahr in Laubwäldern und Gebüschen. Sicher bestimmen lassen
    sie sich oft erst im Sommer, wenn Form, Fleckung und Behaarung der nachwachsenden Grundblätter
    voll ausgebildet sind.
  en: >-
    Lungworts flower in early spring in broadleaved woods and scrub. They can often be named with
    certainty only in summer, when the shape, spotting and hairs of the new basal leaves are fully
    developed.
features:
  - organ: flower
    de: Blüten trichterig, von Rot nach Blau wechselnd
    en: Flowers funnel-shaped, changing from red to blue
  - organ: flower
    de: Schlund offen, mit fünf Haarbüscheln statt Schuppen
    en: Throat open, with five hair tufts instead of scales
