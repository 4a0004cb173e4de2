id: 357
scientific_name: Hieracium murorum aggr.
author: null
german_checklist_name: Hieracium murorum
synonyms: [Hieracium sylvaticum]
common_names:
  de: Wald-Habichtskraut
  de_ch: Wald-Habichtskraut
  en: Wall Hawkweed
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [20, 60]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Grundblätter gestielt, am Grund gestutzt bis herzförmig
    en: Basal leaves stalked, truncate to heart-shaped at the base
  - organ: stem
    de: Stängel blattlos oder mit nur einem, selten zwei Blättern
    en: Stem leafless or with only one, rarely two leaves
  - organ: flower
    de: Hüllen und Kopfstiele schwarz drüsig
    en: Involucres and stalks black-glandular
morphology:
  de: >-
    Die weichen, eiförmigen Rosettenblätter sind deutlich vom zottigen Stiel abgesetzt, am Grund
    oft mit groben, rückwärts gerichteten Zähnen versehen und unterseits häufig violett. Der Stängel
    trägt meist nur ein Blatt. Auf bogig aufsteigenden, drüsigen Ästen stehen etwa vier bis fünfzehn
    gelbe Köpfe. Der Pappus ist schmutzig weiß und brüchig.
  en: >-
    The soft, ovate rosette leaves are clearly set off from their shaggy stalks, often have coarse,
    backward-pointing teeth at the base and are frequently violet beneath. The stem usually carries
    just one leaf. About four to fifteen yellow heads stand on upcurved, glandular branches. The
    pappus is dirty white and brittle.
facts:
  de: >-
    Das häufigste Habichtskraut unserer Wälder besiedelt gern laubarme Böschungen, auch schattige
    Mauern, worauf murorum anspielt. Weil die Samen ohne Befruchtung reifen, bleiben kleinste
    Abweichungen erhalten: Hunderte von Sippen sind beschrieben.
  en: >-
    The commonest hawkweed of our woods favours banks free of leaf litter, and also shady walls,
    as murorum suggests. Because seeds ripen without fertilisation, the slightest variations persist,
    and hundreds of forms have been described.
traits:
  plant_group: [herb]
  growth_form: [rosette, upright]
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
  inflorescence: [corymb, panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [overlapping]
  involucre_tips: [dark]
  involucre_hairs: [glandular]
  receptacle_scales: [absent]
  leaf_arrangement: [basal]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [heart, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green, purple]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading, glandular]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [forest, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic, neutral]
  light: [half_shade, shade]
