id: 687
scientific_name: Senecio jacobaea
author: L.
synonyms: [Jacobaea vulgaris]
common_names:
  de: Jakobs-Greiskraut
  de_ch: Jakobs Greiskraut
  en: Common Ragwort
levels: [BRONZE, SILVER]
height_cm: [30, 100]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Stark lebergiftig, besonders für Pferde und Rinder, auch getrocknet; wird mit Johanniskraut
    und Rainfarn verwechselt.
  en: >-
    Highly toxic to the liver, especially of horses and cattle, even when dried; it is mistaken
    for St John's-wort and Tansy.
key_features:
  - organ: leaf
    de: Blätter fiederteilig, Zipfel stumpf, vorn verbreitert, Öhrchen zerschlitzt
    en: Leaves deeply lobed, lobes blunt and widened, auricles slashed
  - organ: flower
    de: Flache Doldenrispe, Köpfe mit etwa 13 gelben Zungen
    en: Flat corymb, heads with about 13 yellow rays
morphology:
  de: >-
    Der kantige, unten oft rote Stängel trägt fiederteilige Blätter, deren stumpf gezähnte Abschnitte
    fast rechtwinklig abstehen; vielteilige Öhrchen umfassen ihn. Die leierförmigen Grundblätter
    sind zur Blütezeit meist verwelkt. Viele 1,5–2,5 cm breite, goldgelbe Köpfe bilden einen flachen
    Schirm. Ihre Hüllblätter haben dunkle Spitzen, die wenigen äußeren liegen an.
  en: >-
    The angled stem, often red below, carries deeply lobed leaves whose bluntly toothed segments
    spread almost at right angles; much-divided auricles clasp it. The lyre-shaped basal leaves
    have usually withered by flowering time. Many golden heads 1.5–2.5 cm wide form a flat top.
    Their bracts are dark-tipped, the few outer ones appressed.
facts:
  de: >-
    Es blüht um den Jakobstag, den 25. Juli, und vermehrt sich auf lückigen Pferdeweiden und Böschungen.
    Die gelb-schwarz geringelten Raupen des Jakobskrautbären speichern sein Gift und fressen ganze
    Pflanzen kahl.
  en: >-
    It flowers around St James's Day, 25 July, and multiplies on gappy horse pasture and banks.
    The yellow-and-black caterpillars of the Cinnabar moth store its poison and strip whole plants
    bare.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial, perennial]
  underground_organ: [fibrous]
  runners: [none]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [corymb]
  inflorescence_outline: [plate]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [9_to_20]
  involucre_rows: [two_rows]
  involucre_tips: [dark]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, obovate]
  leaf_division: [pinnately_lobed]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [rounded]
  leaf_base: [eared]
  leaf_attachment: [clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless, felted]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [meadow, ruderal, dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [neutral]
  light: [sun]
