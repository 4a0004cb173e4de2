id: 356
scientific_name: Hieracium lachenalii
author: Suter
synonyms: []
common_names:
  de: Gewöhnliches Habichtskraut
  de_ch: Gemeines Habichtskraut
  en: Common Hawkweed
levels: [SILVER]
height_cm: [30, 90]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Grundblätter allmählich in den Stiel verschmälert
    en: Basal leaves tapering gradually into the stalk
  - organ: stem
    de: Mit drei bis acht gezähnten Stängelblättern
    en: With three to eight toothed stem leaves
  - organ: flower
    de: Gelbe Köpfe in Rispen, Hülle drüsig
    en: Yellow heads in panicles, involucre glandular
morphology:
  de: >-
    Zur Blütezeit sind noch einige breit lanzettliche Grundblätter vorhanden, die keilig in den
    Stiel übergehen und vorwärts gerichtete Zähne tragen. Am behaarten Stängel folgen drei bis
    acht ähnliche, nach oben kleinere Blätter. Die gelben, 2–3 cm breiten Köpfe stehen in einer
    lockeren Rispe; Stiele und Hüllen sind dunkel drüsenhaarig.
  en: >-
    At flowering time a few broadly lanceolate basal leaves remain, wedge-shaped at the base and
    with forward-pointing teeth. Three to eight similar leaves, smaller upwards, follow on the
    hairy stem. The yellow heads, 2–3 cm wide, stand in a loose panicle, their stalks and involucres
    bearing dark glandular hairs.
facts:
  de: >-
    Es wächst in lichten, bodensauren Eichen- und Kiefernwäldern und blüht etwas später als das
    Wald-Habichtskraut. Der Name ehrt den Basler Botaniker Werner de Lachenal und umfasst zahlreiche
    ungeschlechtlich entstandene Kleinarten.
  en: >-
    It grows in open oak and pine woods on acid soil and flowers a little later than Wall Hawkweed.
    The name honours the Basel botanist Werner de Lachenal and covers many microspecies that reproduce
    asexually.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [20_to_40_mm]
  inflorescence: [panicle, corymb]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_count: [6_to_20, 2_to_5]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [overlapping]
  involucre_tips: [dark]
  involucre_hairs: [glandular]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading, glandular]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [forest, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, dry]
  soil_reaction: [acidic]
  light: [half_shade]
