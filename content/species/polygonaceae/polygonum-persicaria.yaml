id: 558
scientific_name: Polygonum persicaria
author: L.
german_checklist_name: Persicaria maculosa
synonyms: [Persicaria maculosa]
common_names:
  de: Floh-Knöterich
  de_ch: Pfirsichblättriger Knöterich
  en: Redshank
levels: [L2, L3, BRONZE, SILVER]
height_cm: [20, 80]
flowering_months: [7, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter meist dunkel gefleckt, Scheiden lang bewimpert
    en: Leaves usually dark-blotched, sheaths with long bristles
  - organ: flower
    de: Dichte, aufrechte, rosa Blütenähren ohne Drüsen
    en: Dense, erect, pink flower spikes without glands
morphology:
  de: >-
    Der ästige, oft rötliche Stängel trägt lanzettliche, kurz gestielte Blätter, die in der Mitte
    meist einen schwärzlichen Fleck zeigen. Die eng anliegenden Nebenblattscheiden sind behaart
    und am Rand mit etwa zwei Millimeter langen Wimpern besetzt. Die rosa Blüten bilden kurze,
    dichte, aufrechte Scheinähren; Ährenstiele und Blütenhülle sind drüsenlos.
  en: >-
    The branched, often reddish stem bears lanceolate, short-stalked leaves, usually with a blackish
    blotch in the middle. The tight stipular sheaths are hairy and fringed with bristles about
    two millimetres long. Pink flowers form short, dense, erect spikes; neither their stalks nor
    the perianth have glands.
facts:
  de: >-
    Persicaria vergleicht die Blätter mit denen des Pfirsichs. Der Legende nach stammt der Fleck
    von einem Blutstropfen Christi. Der Wärmekeimer läuft erst spät in Hackfruchtäckern und Gärten
    auf.
  en: >-
    Persicaria likens the leaves to those of the peach. Legend traces the blotch to a drop of
    Christ's blood. Needing warmth to germinate, it comes up late in root crops and gardens.
traits:
  plant_group: [herb]
  growth_form: [upright, ascending]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [six]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [spotted]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [sheath]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above, from_base]
  stem_leafiness: [leafy]
  fruit_type: [nut]
  fruit_shape: [flat, three_sided]
  fruit_appendage: [none]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [sun]
