id: 71
scientific_name: Artemisia vulgaris
author: L.
synonyms: []
common_names:
  de: Gewöhnlicher Beifuß
  de_ch: Gemeiner Beifuss
  en: Mugwort
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [60, 180]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Durch Thujon schwach giftig; die Blätter können mit denen des tödlich giftigen Eisenhuts verwechselt
    werden, die unterseits nicht filzig sind.
  en: >-
    Mildly poisonous owing to thujone; the leaves can be confused with those of deadly monk's-hood,
    which are not felted beneath.
key_features:
  - organ: leaf
    de: Blätter fiederteilig, oben dunkelgrün, unten weißfilzig
    en: Leaves pinnately cut, dark green above, white-felted beneath
  - organ: flower
    de: Winzige graufilzige Köpfchen in großer beblätterter Rispe
    en: Tiny grey-felted heads in a large leafy panicle
morphology:
  de: >-
    Die horstig wachsende Staude hat kantige, oft braunrote Stängel. Ihre ein- bis zweifach fiederteiligen
    Blätter mit spitzen, lanzettlichen Abschnitten sind auffallend zweifarbig: oben dunkelgrün
    und kahl, unten weißfilzig. Zerrieben riechen sie würzig. Die eiförmigen, 3–4 mm langen Köpfchen
    mit gelblichen bis rotbraunen Blüten sitzen dicht an den Rispenästen.
  en: >-
    This clump-forming perennial has angled, often brownish-red stems. Its leaves, cut once or
    twice into pointed, lanceolate segments, are strikingly two-coloured: dark green and hairless
    above, white-felted below. They smell spicy when crushed. Ovoid heads 3–4 mm long with yellowish
    to red-brown florets sit closely along the panicle branches.
facts:
  de: >-
    Anders als die meisten Korbblütler setzt er auf Windbestäubung; sein Pollen löst im Spätsommer
    häufig Heuschnupfen aus. Er prägt ausdauernde Ruderalfluren. Die ähnliche Beifuß-Ambrosie
    hat beidseits grüne Blätter.
  en: >-
    Unlike most composites it relies on the wind, and its pollen is a common cause of late-summer
    hay fever. It dominates perennial wasteland vegetation. The similar ragweed has leaves that
    are green on both sides.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [brown, yellow]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [under_5_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [papery]
  involucre_hairs: [woolly]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate]
  leaf_division: [pinnately_lobed, multiply_divided]
  foliage_type: [celery_like]
  leaf_margin: [entire, toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering, eared]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, felted]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [appressed]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  pappus: [none]
  habitat: [ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
